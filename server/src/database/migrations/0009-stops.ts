export const stops = `
select 1;
`;
