import type { ReactElement } from "react";
import { View } from "react-native-css/components";

import { getPhotoSource } from "@/api/client";
import { getErrorMessage, hasErrorCode } from "@/api/errors";
import { UploadProgress } from "@/components/manage/upload-progress";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { usePhotoUpload } from "@/hooks/use-photo-upload";
import type { CandidateValues } from "@/lib/election-form";
import { messages } from "@/lib/i18n";

const text = messages.editor;

export function PhotoField({ candidate }: Readonly<{ candidate: CandidateValues }>): ReactElement {
  const { pending, error, pickPhoto, retry, removePhoto } = usePhotoUpload(candidate.key);
  const photo = pending ? { uri: pending.uri } : getPhotoSource(candidate.photoUrl);

  return (
    <>
      <Card className="items-center gap-3">
        <Avatar name={candidate.name} photo={photo} size={104} />
        {pending ? (
          <UploadProgress percent={pending.percent} />
        ) : (
          <View className="flex-row flex-wrap justify-center gap-2">
            <Button
              label={photo ? text.changePhoto : text.addPhoto}
              icon="image-outline"
              variant="tinted"
              size="small"
              onPress={pickPhoto}
            />
            {photo && (
              <Button
                label={messages.manage.remove}
                accessibilityLabel={text.removePhoto}
                variant="secondary"
                size="small"
                onPress={removePhoto}
              />
            )}
          </View>
        )}
      </Card>
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          action={
            hasErrorCode(error, "offline")
              ? { label: messages.common.tryAgain, onPress: retry }
              : undefined
          }
        />
      )}
    </>
  );
}
