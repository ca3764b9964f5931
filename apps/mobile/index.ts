import { getApiUrl } from '@/config/apiUrl';
import { launchApp } from '@/launchApp';
import { createNativePlatform } from '@/platform/native';

launchApp(createNativePlatform(getApiUrl()));
