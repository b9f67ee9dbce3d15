export const audiences = `
select 1;
`;
