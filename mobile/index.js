// In this order: zod reads its settings when a schema is made.
import './src/utils/configure-zod';
import './src/data/push/at-launch';
import 'expo-router/entry';
