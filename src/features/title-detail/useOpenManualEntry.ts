import type { RootRoutes } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useWriteGate } from '../offline/WriteGate';

export function useOpenManualEntry(): (params: RootRoutes['ManualEntry']) => void {
  const navigation = useAppNavigation();
  const { runIfWritable } = useWriteGate();
  return (params) => runIfWritable(() => navigation.navigate('ManualEntry', params));
}
