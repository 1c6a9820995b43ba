import { registerCleanup } from './cleanup';

/** Makes expo-linking report that `url` launched the app. Call before `renderApp`. */
export function setLaunchUrl(url) {
  const linking = jest.requireMock('expo-linking');
  const getLinkingUrl = jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);
  const clearUrl = () => getLinkingUrl.mockReturnValue(null);
  jest.spyOn(linking, 'clearInitialURL').mockImplementation(clearUrl);
  registerCleanup(clearUrl);
}
