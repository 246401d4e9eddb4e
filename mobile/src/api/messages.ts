import { createActionHook, createPagesHook, createQueryHook } from './hook-factories';

export const useThreads = createPagesHook('listThreads');
export const useMessages = createPagesHook('listMessages');
export const useThread = createQueryHook('getThread');

export const useOpenThread = createActionHook('openThread', { leavesScreen: true });
export const useSendMessage = createActionHook('sendMessage');
export const useSendImageMessage = createActionHook('sendImageMessage');
export const useMarkThreadRead = createActionHook('markThreadRead');
