import { DemoAccountPicker, FakeBilling } from '@chalkline/dev-fakes';
import { AppRoot, registerLocationTask } from '@chalkline/staff-app/AppRoot';
import { nativeAdapters } from '@chalkline/staff-app/native-adapters';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

// The API runs on the machine that serves this bundle; 127.0.0.1 would be the phone itself.
const [metroHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const apiUrl = `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT}`;
const adapters = { ...nativeAdapters, billing: new FakeBilling() };

registerLocationTask(apiUrl, adapters);
registerRootComponent(() => (
  <AppRoot apiUrl={apiUrl} adapters={adapters} signInFooter={<DemoAccountPicker />} />
));
