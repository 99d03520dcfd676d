// Sets a form's fields as if the user had typed them.

/**
 * @param {UseFormReturn} form
 * @param {object} values by field. A field that is showing a fault is checked again.
 */
export function fillIn(form, values) {
  for (const [name, value] of Object.entries(values)) {
    const shouldValidate = form.getFieldState(name).invalid;
    form.setValue(name, value, { shouldDirty: true, shouldValidate });
  }
}
