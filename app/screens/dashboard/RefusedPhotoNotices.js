import { useDispatch, useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { photoRefusalDismissed, selectPhotoRefusals } from '../../store/attachments/slice';

/** Reports the photos that were recovered after Android ended the app, and then not attached. */
export function RefusedPhotoNotices() {
  const dispatch = useDispatch();
  return useSelector(selectPhotoRefusals).map(({ fileName, reason }, index) => (
    <Notice
      key={index}
      role="alert"
      tone="danger"
      title={`Your photo for “${fileName}” was not attached`}
      text={reason}
      actionLabel="Close"
      onPress={() => dispatch(photoRefusalDismissed(index))}
    />
  ));
}
