export const picker = {
  sources: { camera: 'Take a photo', library: 'Choose from gallery', files: 'Choose from files' },
  denied: {
    camera: {
      title: 'Camera access is off',
      description:
        'Croquis uses the camera only to {{usage}}. Turn it on in Settings, or pick a photo that you already have.',
    },
    library: {
      title: 'Photo access is off',
      description:
        'Croquis uploads only what you choose from your gallery. Turn access on in Settings, or pick from your files.',
    },
  },
  cameraUsage: {
    work: 'photograph your work',
    photo: 'take your profile photo',
    cover: 'photograph a cover',
    material: 'take photos for your lessons',
  },
  openSettings: 'Open settings',
  saveCopy: 'Save a copy',
  photoName: 'Photo',
  preparingVideo: 'Preparing video. A long one can take a few minutes, so keep Croquis open.',
  recovered: {
    title: 'Add this photo?',
    description:
      'Your phone closed Croquis while the camera was open. This is the photo that you took.',
    add: 'Add photo',
    discard: 'Discard',
  },
  failed: 'Nothing was added. Check that this phone has free space, and try again.',
  refusalTitle: 'Not added',
  refusalSummary: 'Not added: {{names}}. {{reason}}',
  types: {
    image: 'a JPEG, PNG or HEIC image',
    pdf: 'a PDF',
    video: 'an MP4 or MOV video',
    captions: 'a WebVTT or SRT file',
  },
  typeSeparator: ', or ',
  unsupported: 'This type of file isn’t supported here. Choose {{types}}.',
  tooLarge: 'This file is {{size}}. The limit is {{limit}}.',
  unreadable: 'This file couldn’t be read. Save it to this phone and try again.',
  singleFile: 'Only one file can be added here.',
  excessFiles_one: 'The last file',
  excessFiles_other: 'The last {{count}} files',
} as const;
