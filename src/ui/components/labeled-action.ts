export interface LabeledAction {
  label: string;
  onPress: () => void;
}
