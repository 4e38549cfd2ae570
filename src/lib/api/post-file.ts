import type { AxiosRequestConfig } from "axios";

import type { FilePart } from "@/adapters/photo-files";

import type { ApiClient } from "./api-client";

declare global {
  /** React Native's overload, which the DOM's types lack. */
  interface FormData {
    append(name: string, value: FilePart): void;
  }
}

/** On Android the timeout covers the whole upload. This allows 1.5 MB at 70 kbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

interface MultipartOperation {
  url: string;
  body: { file: Blob };
}

interface FileRequest<Operation extends MultipartOperation> extends Pick<
  AxiosRequestConfig,
  "signal" | "onUploadProgress"
> {
  client: ApiClient;
  url: Operation["url"];
  fields: Omit<Operation["body"], "file">;
  file: FilePart;
}

/**
 * Replaces the generated multipart functions, whose serializer turns React Native's file part into
 * a JSON string and so sends no file.
 */
export async function postFile<Operation extends MultipartOperation, Response>({
  client,
  fields,
  file,
  ...options
}: FileRequest<Operation>): Promise<Response> {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, String(value)));
  body.append("file", file);

  const response = await client.post<{ 200: Response }, unknown, true>({
    ...options,
    body,
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}
