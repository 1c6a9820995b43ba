import { useNavigation } from '@react-navigation/native';

/** On the module screen the returned function replaces the parameters, so Back leaves in one step. */
export function useOpenModule(courseId: string): (moduleId: string) => void {
  const navigation = useNavigation();
  return (moduleId) => navigation.navigate('Module', { courseId, moduleId });
}
