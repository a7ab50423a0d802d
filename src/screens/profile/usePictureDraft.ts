import { useEffect, useRef, useState } from 'react';
import {
  findPictureError,
  type PictureErrorCode,
} from '../../redux/feedback/feedbackRules';
import { deletePicture } from '../../redux/feedback/feedbackThunks';
import { useAppDispatch } from '../../redux/hooks';
import type { PickedPicture } from '../../services/files';
import { useServices } from '../../services/ServicesContext';

export type PictureDraft = ReturnType<typeof usePictureDraft>;

/** Deletes each picked file that is dropped before `releaseOwnership` is called. */
export function usePictureDraft(initialPicture: PickedPicture | null) {
  const dispatch = useAppDispatch();
  const { crashReporter, files } = useServices();
  const [picture, setPicture] = useState(initialPicture);
  const [errorCode, setErrorCode] = useState<
    PictureErrorCode | 'picker_failed' | null
  >(null);
  const ownedPictureRef = useRef<PickedPicture | null>(null);

  useEffect(
    () => () => {
      dispatch(deletePicture(ownedPictureRef.current));
    },
    [dispatch],
  );

  function replacePicture(nextPicture: PickedPicture | null) {
    dispatch(deletePicture(ownedPictureRef.current));
    ownedPictureRef.current = nextPicture;
    setPicture(nextPicture);
    setErrorCode(null);
  }

  async function pickPicture() {
    try {
      const pickedPicture = await files.pickPicture();
      if (!pickedPicture) {
        return;
      }
      const pictureError = findPictureError(pickedPicture);
      if (pictureError) {
        setErrorCode(pictureError);
        dispatch(deletePicture(pickedPicture));
      } else {
        replacePicture(pickedPicture);
      }
    } catch (error) {
      crashReporter.reportError(error);
      setErrorCode('picker_failed');
    }
  }

  return {
    picture,
    errorCode,
    pickPicture,
    removePicture: () => replacePicture(null),
    releaseOwnership() {
      ownedPictureRef.current = null;
    },
  };
}
