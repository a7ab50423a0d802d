import { hide } from 'react-native-bootsplash';

export function hideSplashScreen(): void {
  hide({ fade: true });
}
