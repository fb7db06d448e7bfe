export * from '../../../e2e/support';
export { capture } from './capture';
