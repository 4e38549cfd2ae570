import type { ReactElement, ReactNode } from "react";

import type { Adapters } from "@/adapters/adapters";

import { AdaptersProvider } from "./adapters-context";
import { AuthProvider } from "./auth-context";
import { QueryProvider } from "./query-provider";

export interface AppDependencies {
  adapters: Adapters;
  apiUrl: string;
}

export function AppProviders({
  adapters,
  apiUrl,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement {
  return (
    <AdaptersProvider adapters={adapters}>
      <AuthProvider apiUrl={apiUrl}>
        <QueryProvider>{children}</QueryProvider>
      </AuthProvider>
    </AdaptersProvider>
  );
}
