const { expo } = require('@chalkline/staff-app/app.json');

module.exports = {
  ...expo,
  name: 'Chalkline Dev',
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  plugins: [
    ...expo.plugins,
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_IOS_MAPS_KEY,
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY,
      },
    ],
  ],
};
