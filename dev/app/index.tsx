/* eslint-disable @typescript-eslint/no-require-imports -- Each side's modules fail on the other. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./inBrowser');
else require('./onPhone');
