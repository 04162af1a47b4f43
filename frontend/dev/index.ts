import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { createApp } from '@/createApp';
import { createBrowserServices } from './browserServices';
import { installDialogNames } from './dialogNames';
import { installHtml2canvasWorkarounds } from './html2canvasWorkarounds';

installDialogNames();
installHtml2canvasWorkarounds();
registerRootComponent(createApp(createBrowserServices()));
