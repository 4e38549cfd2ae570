import { focusManager, useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";

import { invalidateServerQueries } from "@/lib/query-invalidation";
import { createQueueApi } from "@/lib/upload-queue/queue-api";
import { getQueueItems, type QueueItem } from "@/lib/upload-queue/queue-item";
import { getThankYouMessage } from "@/lib/thank-you-message";
import {
  getUploadQueue,
  type QueueActions,
  type UploadQueue,
} from "@/lib/upload-queue/upload-queue";

import { useAdapters } from "./adapters-context";
import { useApiClient } from "./auth-context";

const UploadQueueContext = createContext<UploadQueue | null>(null);

function useRunningQueue(queue: UploadQueue): void {
  const { crashReporter, toast } = useAdapters();
  const client = useApiClient();

  useEffect(() => queue.startQueue(createQueueApi(client)), [client, queue]);

  // Timers are suspended while the app is in the background.
  useEffect(() => focusManager.subscribe(queue.startDueSteps), [queue]);

  useEffect(() => {
    async function resumeQueue(): Promise<void> {
      if (await queue.recoverCapture())
        toast.show("Your photo is saved. Find it on the Report tab.");
      // The device may have reconnected while the app was not running.
      await queue.skipDelays();
    }
    resumeQueue().catch(crashReporter.recordError);
  }, [crashReporter, queue, toast]);
}

function useThankYouToast(queue: UploadQueue): void {
  const { crashReporter, toast } = useAdapters();
  const queryClient = useQueryClient();
  const unseenResults = useSyncExternalStore(queue.subscribe, () => queue.getState().unseenResults);
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    async function showResults(): Promise<void> {
      const results = await queue.takeUnseenResults();
      if (results.length === 0) return;
      toast.show(getThankYouMessage(results));
      await invalidateServerQueries(queryClient);
    }
    if (isFocused && unseenResults.length > 0) showResults().catch(crashReporter.recordError);
  }, [crashReporter, isFocused, queryClient, queue, toast, unseenResults]);
}

interface UploadQueueProviderProps {
  userId: string;
  children: ReactNode;
}

export function UploadQueueProvider({ userId, children }: UploadQueueProviderProps): ReactElement {
  const queue = getUploadQueue(userId, useAdapters());
  useRunningQueue(queue);
  useThankYouToast(queue);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

interface UploadQueueView extends QueueActions {
  isLoaded: boolean;
  items: QueueItem[];
}

export function useUploadQueue(): UploadQueueView {
  const queue = use(UploadQueueContext);
  if (!queue) throw new Error("useUploadQueue must be called inside UploadQueueProvider");
  const { photoFiles } = useAdapters();
  const state = useSyncExternalStore(queue.subscribe, queue.getState);
  const items = useMemo(() => getQueueItems(state, photoFiles), [photoFiles, state]);

  return { ...queue, isLoaded: state.isLoaded, items };
}
