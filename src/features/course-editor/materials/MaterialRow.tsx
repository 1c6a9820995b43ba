import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { SyncMark } from '@/components/sync/SyncMark';
import { ListRow } from '@/components/ui/ListRow';
import { describeMaterial } from '@/domain/describe-material';
import { useUpload } from '@/queries/files/uploads';
import type { Material } from '@/services/generated/api';
import { UploadButtons } from '../components/UploadButtons';
import { UploadCaption } from '../components/UploadCaption';

interface MaterialRowProps {
  courseId: string;
  material: Material;
  dragHandle: ReactNode;
}

export function MaterialRow({ courseId, material, dragHandle }: MaterialRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: materialId, moduleId, type, fileKey } = material;
  const upload = useUpload(fileKey);

  return (
    <View className="border-t border-border bg-card">
      <ListRow
        title={material.title}
        subtitle={upload ? undefined : describeMaterial(material)}
        leading={<MaterialIcon type={type} />}
        control={
          <>
            {upload && <UploadButtons upload={upload} />}
            {(!upload || upload.status === 'offline') && dragHandle}
          </>
        }
        onPress={() =>
          navigation.navigate('MaterialEditor', { courseId, moduleId, type, materialId })
        }
      >
        {upload ? <UploadCaption fileKey={fileKey} /> : <SyncMark recordId={materialId} />}
      </ListRow>
    </View>
  );
}
