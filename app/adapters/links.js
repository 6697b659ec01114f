import { openSettings, openURL } from 'expo-linking';

export const links = { openUrl: openURL, openSettings };
