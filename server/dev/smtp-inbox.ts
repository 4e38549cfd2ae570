import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface SmtpInbox {
  url: string;
  /** The newest sign-in code that each address received. */
  codesByEmail: Map<string, string>;
  close(): Promise<void>;
}

interface SmtpInboxOptions {
  /** The default is any free port. */
  port?: number;
  onCode?: (email: string, code: string) => void;
}

/** A real SMTP server on loopback that delivers nothing. */
export async function startSmtpInbox({
  port = 0,
  onCode,
}: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  const codesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      const code = (await text(stream)).match(/code is (\d+)/)?.[1] ?? "";
      for (const { address } of envelope.rcptTo) {
        codesByEmail.set(address, code);
        onCode?.(address, code);
      }
      acknowledge();
    },
  });
  const listener = smtpServer.listen(port, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${Object(listener.address()).port}`,
    codesByEmail,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
