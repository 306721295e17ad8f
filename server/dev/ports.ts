export const LOOPBACK_HOST = '127.0.0.1';

/** Ports of the development stack. Override them to run several stacks side by side. */
export const ports = {
  api: Number(process.env.PORT ?? 3000),
  preview: Number(process.env.PREVIEW_PORT ?? 8080),
  smtp: Number(process.env.SMTP_PORT ?? 2525),
  inbox: Number(process.env.INBOX_PORT ?? 8025),
};
