import licenceTexts from './licence-texts.json';

interface LicenceNotice {
  name: string;
  /** An SPDX identifier, and a key of `LICENCE_TEXTS`. */
  licence: string;
  copyright: string;
}

const EXPO_PACKAGES = [
  '@expo/metro-runtime',
  'expo',
  'expo-build-properties',
  'expo-constants',
  'expo-crypto',
  'expo-dev-client',
  'expo-device',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-local-authentication',
  'expo-localization',
  'expo-navigation-bar',
  'expo-router',
  'expo-screen-capture',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
];

function createNotices(names: string[], licence: string, holder: string): LicenceNotice[] {
  return names.map((name) => ({ name, licence, copyright: `© ${holder}` }));
}

/** Third-party work that ships in the app, sorted by name. The model's notice is in its manifest. */
export const LICENCES: readonly LicenceNotice[] = [
  ...createNotices(['Cinzel'], 'OFL-1.1', '2020 The Cinzel Project Authors'),
  ...createNotices(['Cormorant Garamond'], 'OFL-1.1', '2015 the Cormorant Project Authors'),
  ...createNotices(['Noto Sans'], 'OFL-1.1', '2022 The Noto Project Authors'),
  ...createNotices(['Phosphor Icons'], 'MIT', '2022 Phosphor Icons'),

  // Compiled into llama.rn.
  ...createNotices(['llama.cpp'], 'MIT', '2023-2024 The ggml authors'),
  ...createNotices(['AnyAscii'], 'ISC', '2020-2023, Hunter WB'),
  ...createNotices(['JSON for Modern C++'], 'MIT', '2013 - 2025 Niels Lohmann'),

  ...createNotices(EXPO_PACKAGES, 'MIT', '2015-present 650 Industries, Inc. (aka Expo)'),
  ...createNotices(
    [
      '@expo-google-fonts/cinzel',
      '@expo-google-fonts/cormorant-garamond',
      '@expo-google-fonts/noto-sans',
    ],
    'MIT',
    '2020 Expo',
  ),
  ...createNotices(
    ['@react-native-async-storage/async-storage'],
    'MIT',
    '2015-present, Facebook, Inc.',
  ),
  ...createNotices(['@shopify/flash-list'], 'MIT', '2022-present, Shopify Inc.'),
  ...createNotices(['llama.rn'], 'MIT', '2023 Jhen-Jie Hong'),
  ...createNotices(['phosphor-react-native'], 'MIT', '2020 Dustin Do'),
  ...createNotices(
    ['react', 'react-dom', 'react-native'],
    'MIT',
    'Meta Platforms, Inc. and affiliates',
  ),
  ...createNotices(
    ['react-native-gesture-handler', 'react-native-reanimated'],
    'MIT',
    '2016 Software Mansion',
  ),
  ...createNotices(['react-native-keyboard-controller'], 'MIT', '2021 Kiryl Ziusko'),
  ...createNotices(['react-native-paper'], 'MIT', '2017 Callstack'),
  ...createNotices(['react-native-safe-area-context'], 'MIT', '2019 Th3rd Wave'),
  ...createNotices(['react-native-screens'], 'MIT', '2018 Software Mansion'),
  ...createNotices(['react-native-svg'], 'MIT', '[2015-2016] [Horcrux]'),
  ...createNotices(['react-native-web'], 'MIT', 'Nicolas Gallagher'),
  ...createNotices(['react-native-worklets'], 'MIT', '2024 nobody'),
  ...createNotices(['zod'], 'MIT', '2025 Colin McDonnell'),
  ...createNotices(['zustand'], 'MIT', '2019 Paul Henschel'),
].sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));

/** The full text of each licence by SPDX identifier, with one line per paragraph. */
export const LICENCE_TEXTS: Record<string, string> = licenceTexts;
