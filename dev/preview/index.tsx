import '../../global.css';
import './preview.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { InteractionManager } from 'react-native';
import { App } from '@/App';
import { createPreviewDependencies } from './dependencies';
import { PhoneFrame } from './PhoneFrame';

const MIN_FRAMED_WINDOW_WIDTH = 700;
const FRAME_DURATION_MS = 16;

// With a deadline, a FlatList mounts rows on a timer, as on a phone. Without one, react-native-web
// waits for an idle callback, which Chromium can withhold for seconds after a scroll.
InteractionManager.setDeadline(FRAME_DURATION_MS);

if (window.location.pathname === '/auth') {
  // The sign-in popup ends here and passes its result to the window that opened it.
  maybeCompleteAuthSession();
} else if (window.self === window.top && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  registerRootComponent(PhoneFrame);
} else {
  const dependencies = createPreviewDependencies();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
