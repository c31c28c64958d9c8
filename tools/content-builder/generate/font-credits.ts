import type { Credit } from '../../../src/domain/credit';

export const FONT_CREDITS: Credit[] = [
  {
    kind: 'font',
    titleEn: 'Fredoka',
    titleEs: 'Fredoka',
    author: 'Copyright 2016 The Fredoka Project Authors',
    licenseId: 'OFL-1.1',
    packageName: '@expo-google-fonts/fredoka',
    path: '600SemiBold/Fredoka_600SemiBold.ttf',
    sourceUrl: 'https://github.com/hafontia/Fredoka-One',
  },
  {
    kind: 'font',
    titleEn: 'Nunito',
    titleEs: 'Nunito',
    author: 'Copyright 2014 The Nunito Project Authors',
    licenseId: 'OFL-1.1',
    packageName: '@expo-google-fonts/nunito',
    path: '{600SemiBold,800ExtraBold}/Nunito_*.ttf',
    sourceUrl: 'https://github.com/googlefonts/nunito',
  },
  {
    kind: 'font',
    titleEn: 'Ionicons',
    titleEs: 'Ionicons',
    author: 'Copyright 2015-present Ionic',
    licenseId: 'MIT',
    packageName: '@expo/vector-icons',
    path: 'build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
    sourceUrl: 'https://github.com/ionic-team/ionicons',
  },
];
