import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createBrowserServices } from './browserServices';

registerRootComponent(createApp(createBrowserServices()));
