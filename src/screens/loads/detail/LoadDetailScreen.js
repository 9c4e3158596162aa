import { LoadDetailPane } from './LoadDetailPane';

export function LoadDetailScreen({ navigation, route }) {
  const { loadId } = route.params;
  return <LoadDetailPane key={loadId} loadId={loadId} onBack={navigation.goBack} />;
}
