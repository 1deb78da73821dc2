import type { ReactElement } from 'react';
import { SERVICE_NAMES } from '../../src/core/online/endpoint';
import type { EndpointStore } from '../../src/core/online/endpointStore';
import type { DeviceConditions } from '../fakes/deviceConditions';
import { writeSampleEndpoints } from '../fakes/sampleEndpoints';
import { SERVICE_FAULTS } from '../fakes/serviceFaults';
import { Button, Card, Checkbox, Select } from './controls';

const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;

interface OnlineControlsProps {
  conditions: DeviceConditions;
  /** The watch's store. Undefined during a reinstall. */
  endpointStore?: EndpointStore;
}

export function OnlineControls({
  conditions,
  endpointStore,
}: OnlineControlsProps): ReactElement {
  return (
    <Card title="Simulated services">
      <Checkbox
        label="Offline"
        onChange={isOffline => {
          conditions.isOnline = !isOffline;
        }}
      />
      <Select
        label="Service fault"
        values={SERVICE_FAULTS}
        initialValue={conditions.serviceFault}
        onChange={fault => {
          conditions.serviceFault = fault;
        }}
      />
      <Select
        label="Microphone permission"
        values={PERMISSION_STATUSES}
        initialValue={conditions.permissions.microphone}
        onChange={status => {
          conditions.permissions.microphone = status;
        }}
      />
      <Checkbox
        label="Microphone busy"
        onChange={isBusy => {
          conditions.isMicrophoneBusy = isBusy;
        }}
      />
      {endpointStore && (
        <div className="button-row">
          <Button
            label="Remove keys"
            onClick={() =>
              SERVICE_NAMES.forEach(service =>
                endpointStore.writeEndpoint(service, null),
              )
            }
          />
          <Button
            label="Add test keys"
            onClick={() => writeSampleEndpoints(endpointStore)}
          />
        </div>
      )}
    </Card>
  );
}
