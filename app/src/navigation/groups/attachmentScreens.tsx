export type AttachmentRoutes = Record<never, never>;

export const attachmentScreens = <></>;
