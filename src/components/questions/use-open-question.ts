import { useNavigation } from '@react-navigation/native';

export function useOpenQuestion(onBeforeOpen?: () => void): (questionId: string) => void {
  const navigation = useNavigation();
  return (questionId) => {
    onBeforeOpen?.();
    navigation.navigate('Question', { questionId });
  };
}
