import { NativeModules } from 'react-native';

// react-native-maps asks for its native module when imported, though our map never calls it.
NativeModules.RNMapsAirModule = {};
