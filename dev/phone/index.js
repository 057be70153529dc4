import { createApp } from '@manita/mobile/App.js';
import { deviceParts } from '@manita/mobile/device/deviceParts.js';
import { registerRootComponent } from 'expo';
import { createLocalParts } from '../app/localParts.js';

registerRootComponent(createApp({ ...deviceParts, ...createLocalParts() }));
