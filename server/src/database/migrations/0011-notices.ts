export const notices = `
select 1;
`;
