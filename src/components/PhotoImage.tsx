import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactElement } from "react";

import { useSession } from "@/contexts/auth-context";
import { getAuthorizationHeaders } from "@/lib/api/api-client";

const FADE_DURATION_MS = 150;

interface PhotoImageProps extends Omit<ImageProps, "source"> {
  photoId: string;
  size: "full" | "thumbnail";
  accessibilityLabel: string;
}

/** An uploaded photo, which the server sends only to a signed-in user. */
export function PhotoImage({ photoId, size, ...imageProps }: PhotoImageProps): ReactElement {
  const { client, sessionToken } = useSession();
  const source = useMemo(
    () => ({
      uri: client.buildUrl({ url: "/photos/{id}/image", path: { id: photoId }, query: { size } }),
      headers: getAuthorizationHeaders(sessionToken),
    }),
    [client, photoId, sessionToken, size],
  );

  return (
    <Image source={source} recyclingKey={photoId} transition={FADE_DURATION_MS} {...imageProps} />
  );
}
