export { useQueryClient as useRiderQueries } from '@tanstack/react-query';
