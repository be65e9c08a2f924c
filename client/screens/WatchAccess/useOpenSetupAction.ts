import type { ButtonAction } from '@/components/Button';
import { useTranslate } from '@/hooks/useTranslate';
import { useNavigation } from '@react-navigation/native';

export function useOpenSetupAction(): ButtonAction {
  const t = useTranslate();
  const navigation = useNavigation();
  return {
    title: t('watchAccess:remoteNeeded.action'),
    onPress: () => navigation.navigate('ConnectionSetup'),
  };
}
