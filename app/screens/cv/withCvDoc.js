import { useEditedRecord } from '../../hooks/useEditedRecord';

/** Passes the record that route.params.cvDocId names as the prop cvDoc. */
export function withCvDoc(Component) {
  return function CvDocScreen({ navigation, route }) {
    const { record } = useEditedRecord('cv_doc', route.params.cvDocId);
    return record ? <Component cvDoc={record} navigation={navigation} /> : null;
  };
}
