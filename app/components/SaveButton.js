import { Bookmark } from '@tamagui/lucide-icons/icons/Bookmark';
import { BookmarkCheck } from '@tamagui/lucide-icons/icons/BookmarkCheck';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from './IconButton';
import { useAdapters } from '../hooks/useAdapters';
import { selectRecord } from '../store/records/selectors';
import { deleteRecord, saveRecord } from '../store/records/thunks';

/** Toggles item, a saved_item record. Goes at the end of a row, and overhangs its padding. */
export function SaveButton({ item }) {
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const isSaved = useSelector((state) => Boolean(selectRecord(state, item.type, item.id)));

  function toggleSaved() {
    haptics.playSelection();
    dispatch(isSaved ? deleteRecord(item) : saveRecord(item));
  }

  return (
    <IconButton
      icon={isSaved ? BookmarkCheck : Bookmark}
      tone={isSaved ? 'primary' : 'neutral'}
      label={isSaved ? `Remove ${item.title} from Saved` : `Save ${item.title}`}
      style={{ marginRight: -10 }}
      onPress={toggleSaved}
    />
  );
}
