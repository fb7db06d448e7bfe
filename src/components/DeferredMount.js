import { useTaskCount } from './useTaskCount';

/** Mounts `children` in the task after the one that mounts their parent. */
export default function DeferredMount({ children }) {
    return useTaskCount(1) === 1 && children;
}
