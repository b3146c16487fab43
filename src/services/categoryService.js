import { parseCategoryInput } from '../domain/categories';
import { AppError, ErrorCode } from '../domain/errors';

export function createCategoryService({
  categoryRepository,
  blockRepository,
  runInTransaction,
  createId,
  getCurrentTime,
}) {
  /** `input` is that of `parseCategoryInput`, with `isArchived`. Returns the category's id. */
  function saveCategory({ isArchived = false, ...input }) {
    return runInTransaction(async (repositories) => {
      const storedCategories = await repositories.categoryRepository.listRecords();
      const { content, validationErrors } = parseCategoryInput(input, storedCategories);
      const invalidFields = Object.keys(validationErrors);
      if (invalidFields.length > 0) {
        throw new AppError(
          ErrorCode.CATEGORY_INVALID,
          `input has invalid fields: ${invalidFields}`,
        );
      }
      const updatedAt = getCurrentTime().toISOString();
      const category = { ...content, id: input.id ?? createId(), isArchived, updatedAt };
      await (storedCategories.some(({ id }) => id === category.id)
        ? repositories.categoryRepository.updateRecord(category)
        : repositories.categoryRepository.insertRecords([{ ...category, createdAt: updatedAt }]));
      return category.id;
    });
  }

  /**
   * Assigns the blocks of `addedTaskKeys` to `categoryId`, and removes those of `removedTaskKeys`
   * from it. With `keepsOtherCategories`, only blocks without a category are assigned. A Final
   * report stays Final, because a daily PDF does not print the category.
   */
  function assignTasks(categoryId, { addedTaskKeys, removedTaskKeys = [], keepsOtherCategories }) {
    const updatedAt = getCurrentTime().toISOString();
    return runInTransaction(async (repositories) => {
      await repositories.blockRepository.updateTaskCategory({
        taskKeys: addedTaskKeys,
        previousCategoryId: keepsOtherCategories ? null : undefined,
        categoryId,
        updatedAt,
      });
      await repositories.blockRepository.updateTaskCategory({
        taskKeys: removedTaskKeys,
        previousCategoryId: categoryId,
        categoryId: null,
        updatedAt,
      });
      // The reports keep their `updatedAt`, so this dates the change for the backup prompt.
      await repositories.categoryRepository.updateRecord({ id: categoryId, updatedAt });
    });
  }

  return {
    listCategories: categoryRepository.listRecords,
    searchTasks: blockRepository.searchTasks,
    saveCategory,
    assignTasks,
  };
}
