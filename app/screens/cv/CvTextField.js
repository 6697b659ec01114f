import { FormField } from '../../components/forms/FormField';
import { requireText } from '../../components/forms/rules';
import { TextField } from '../../components/forms/TextField';
import { MAX_CV_TEXT_LENGTH } from '../../domain/cv/cvDocs';

/** A form field for a CV, an advert or a draft. */
export function CvTextField({ requiredMessage, ...props }) {
  return (
    <FormField
      component={TextField}
      rules={requireText(requiredMessage, MAX_CV_TEXT_LENGTH)}
      multiline
      {...props}
    />
  );
}
