import './src/zodSetup';
import './src/theme/web.css';
import 'expo-router/entry';
