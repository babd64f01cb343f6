import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserHost } from './browser/createBrowserHost';
import { DevApp } from './DevApp';
import { createPhoneHost } from './phone/createPhoneHost';

const host = Platform.OS === 'web' ? createBrowserHost() : createPhoneHost();

registerRootComponent(() => createElement(DevApp, { host }));
