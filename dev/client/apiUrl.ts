import { Platform } from 'react-native';

// Browser tests share one build, and each names its own backend in the page's URL.
const urlParameter =
  Platform.OS === 'web'
    ? new URLSearchParams(location.search).get('apiUrl')
    : null;

export const API_URL =
  urlParameter ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';
