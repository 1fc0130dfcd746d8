// The rules that the app shares with the server.
export * from '../../server/src/domain/barcode';
export * from '../../server/src/domain/display';
export * from '../../server/src/domain/limits';
export * from '../../server/src/domain/text';
export * from '../../server/src/domain/vocabulary';
export * from '../../server/src/domain/collection-csv';
