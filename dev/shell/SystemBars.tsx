import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PreviewControlStore } from './controlStore';

interface SystemBarsProps {
  controls: PreviewControlStore;
}

export function SystemBars({ controls }: SystemBarsProps): ReactElement {
  const isOnline = useStore(controls, state => state.network === 'online');
  return (
    <div aria-hidden>
      <div className="status-bar">
        <Ionicons
          name={isOnline ? 'wifi' : 'airplane'}
          size={17}
          color="currentColor"
        />
        <Ionicons name="battery-full" size={22} color="currentColor" />
      </div>
      <div className="home-bar" />
    </div>
  );
}
