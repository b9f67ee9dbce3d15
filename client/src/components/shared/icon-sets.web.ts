/* eslint-disable @typescript-eslint/no-require-imports -- scripts/build-icon-fonts.js makes these files, after the checks */
import createIconSet from '@expo/vector-icons/createIconSet';

export const Ionicons = createIconSet(
  require('../../../build/icons/Ionicons.json'),
  'Ionicons',
  require('../../../build/icons/Ionicons.woff2'),
);

export const MaterialCommunityIcons = createIconSet(
  require('../../../build/icons/MaterialCommunityIcons.json'),
  'MaterialCommunityIcons',
  require('../../../build/icons/MaterialCommunityIcons.woff2'),
);
