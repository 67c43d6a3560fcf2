export { Bound, CheckField, ChoiceField, DateField, RecordField, SelectField, SwitchField, TextField } from './fields';
export { FormActions, FormDialog, FormFailure } from './FormActions';
export { useSchemaForm, type SchemaForm } from './useSchemaForm';
