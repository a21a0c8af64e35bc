import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { showErrorToast } from "@/api/errors";
import { uploadPhoto } from "@/api/uploads";
import { useElectionEditor } from "@/hooks/use-election-editor";
import { useServices } from "@/services";
import type { PickedFile } from "@/services/types";

const MUTATION_KEY = ["photo-upload"];

interface PhotoUpload {
  /** The file in flight, and how much of it has been sent. */
  pending: { uri: string; percent: number } | null;
  error: Error | null;
  pickPhoto: () => void;
  retry: () => void;
  removePhoto: () => void;
}

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** The upload continues if the officer leaves the candidate's page. */
export function usePhotoUpload(candidateKey: string): PhotoUpload {
  const { form, limits } = useElectionEditor();
  const { filePicker } = useServices();
  const [percent, setPercent] = useState(0);

  // The candidate may have been moved or removed during the upload, so it is found by its key.
  function setPhoto(photoId: string | null, photoUrl: string | null): void {
    form.getValues("questions").forEach(({ candidates }, questionIndex) => {
      const index = candidates.findIndex(({ key }) => key === candidateKey);
      if (index < 0) return;
      form.setValue(`questions.${questionIndex}.candidates.${index}.photoId`, photoId);
      form.setValue(`questions.${questionIndex}.candidates.${index}.photoUrl`, photoUrl);
    });
  }

  const upload = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (file: PickedFile) =>
      uploadPhoto({ file, maxByteCount: limits.photoBytes, onProgress: setPercent }),
    onMutate: () => setPercent(0),
    onSuccess: (photo) => setPhoto(photo.id, photo.url),
    onError: (error) => showErrorToast(error),
  });

  return {
    pending: upload.isPending ? { uri: upload.variables.uri, percent } : null,
    error: upload.error,
    pickPhoto: () => {
      filePicker.pickPhoto().then((file) => file && upload.mutate(file), showErrorToast);
    },
    retry: () => upload.variables && upload.mutate(upload.variables),
    removePhoto: () => setPhoto(null, null),
  };
}
