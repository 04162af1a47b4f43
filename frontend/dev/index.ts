import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createBrowserServices } from './browserServices';

registerRootComponent(createApp(createBrowserServices()));
