import { deserializeRecord, serializeRecord } from './serializeRecord';

const SERIALIZED_NOTE = {
  id: '0b9f2f5e-3c1d-4a52-9d0e-5a7c8e1f2b34',
  createdAt: '2027-03-17T09:20:00.000Z',
  updatedAt: '2027-03-17T09:20:00.000Z',
  deletedAt: null,
  userId: null,
  title: 'Packing list',
  body: 'Passport',
  pinned: false,
};

describe('deserializeRecord', () => {
  it('keeps an unknown field for serializeRecord to return', () => {
    const serialized = { ...SERIALIZED_NOTE, labels: ['travel'] };

    expect(serializeRecord(deserializeRecord('note', serialized))).toEqual(serialized);
  });

  it('names the field that has the wrong type', () => {
    const deserializeInvalidNote = () =>
      deserializeRecord('note', { ...SERIALIZED_NOTE, pinned: 'yes' });

    expect(deserializeInvalidNote).toThrow(expect.objectContaining({ field: 'pinned' }));
  });
});
