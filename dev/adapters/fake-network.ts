import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

import type { FakeDevice } from "./fake-device";

/** Wraps an axios adapter so that it loses requests and responses while `device` is offline. */
export function withFakeNetwork(device: FakeDevice, sendRequest: AxiosAdapter): AxiosAdapter {
  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!device.getState().isOnline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
  }

  return async (config) => {
    assertOnline(config);
    const response = await sendRequest(config);
    assertOnline(config);
    return response;
  };
}
