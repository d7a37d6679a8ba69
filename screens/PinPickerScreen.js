import PinPicker from '../features/projects/components/PinPicker';

export default function PinPickerScreen({ navigation, route }) {
  return (
    <PinPicker
      coordinate={route.params.coordinate}
      onSelect={(coordinate) => navigation.popTo('ProjectForm', { coordinate }, { merge: true })}
    />
  );
}
