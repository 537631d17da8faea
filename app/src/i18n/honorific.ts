import { common } from './ja/common';

const nonNames = [common.you, common.formerPartner];
const honorificPattern = /(さん|ちゃん|くん|君|さま|様)$/;

/** Appends さん to `name`, except to "You", "Former partner" and a nickname with its own honorific. */
export function addHonorific(name = ''): string {
  return nonNames.includes(name) || honorificPattern.test(name) ? name : `${name}さん`;
}
