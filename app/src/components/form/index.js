// Each of these goes inside <FormikProvider value={useForm(…)}>.
export { ChoiceField } from './ChoiceField';
export { DateField } from './DateField';
export { FieldFrame, useFormField } from './FieldFrame';
export { FileField } from './FileField';
export { PickerBox } from './PickerBox';
export { PickerField } from './PickerField';
export { SubmitButton } from './SubmitButton';
export { EmailField, PasswordField, TextField } from './TextField';
export { useDiscardQuestion } from './useDiscardQuestion';
