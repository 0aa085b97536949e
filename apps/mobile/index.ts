import 'expo-router/entry';
import { followSignIn } from '@/features/shell/stage';

followSignIn();
