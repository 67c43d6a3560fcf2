import { View } from 'react-native';
import { DeadEnd } from '@/components/shell';

export default function NotFoundScreen() {
  return (
    <View role="main" style={{ flex: 1 }}>
      <DeadEnd reason="notFound" />
    </View>
  );
}
